import type { AccountColor, AccountRole, AccountType } from './accounts';

export interface SeedAccount {
  code: string;
  type: AccountType;
  parentKey?: string;
  isCash?: boolean;
  role?: AccountRole;
  icon: string;
  color: AccountColor;
  en: string;
  fr: string;
}

/** The accounts of a new profile, parents first. Profiles store these keys: never remove one. */
// prettier-ignore
export const SEED_ACCOUNTS = {
  fixedAssets: { code: '2000', type: 'asset', icon: 'home', color: 'blue', en: 'Fixed assets', fr: 'Immobilisations' },
  receivables: { code: '4100', type: 'asset', icon: 'people', color: 'violet', en: 'Money owed to us', fr: 'Créances' },
  cashAndSavings: { code: '5000', type: 'asset', isCash: true, icon: 'wallet', color: 'teal', en: 'Cash and savings', fr: 'Trésorerie et épargne' },
  checking: { code: '5110', type: 'asset', parentKey: 'cashAndSavings', isCash: true, icon: 'card', color: 'blue', en: 'Checking', fr: 'Compte courant' },
  savings: { code: '5120', type: 'asset', parentKey: 'cashAndSavings', isCash: true, icon: 'leaf', color: 'teal', en: 'Savings', fr: 'Livret d’épargne' },
  wallet: { code: '5300', type: 'asset', parentKey: 'cashAndSavings', isCash: true, icon: 'cash', color: 'green', en: 'Wallet', fr: 'Espèces' },
  transferClearing: { code: '5800', type: 'asset', parentKey: 'cashAndSavings', isCash: true, role: 'transferClearing', icon: 'swap-horizontal', color: 'slate', en: 'Transfers in transit', fr: 'Virements internes' },
  investments: { code: '5900', type: 'asset', icon: 'trending-up', color: 'green', en: 'Investments', fr: 'Placements' },
  loans: { code: '1600', type: 'liability', icon: 'document-text', color: 'orange', en: 'Loans', fr: 'Emprunts' },
  payables: { code: '4000', type: 'liability', icon: 'people', color: 'amber', en: 'Money we owe', fr: 'Dettes diverses' },
  creditCard: { code: '5190', type: 'liability', icon: 'card', color: 'pink', en: 'Credit card', fr: 'Carte à débit différé' },
  openingBalance: { code: '1010', type: 'equity', role: 'openingBalance', icon: 'flag', color: 'violet', en: 'Opening balances', fr: 'Soldes d’ouverture' },
  revaluationReserve: { code: '1050', type: 'equity', role: 'revaluationReserve', icon: 'trending-up', color: 'violet', en: 'Revaluation reserve', fr: 'Écart de réévaluation' },
  suspense: { code: '4710', type: 'equity', role: 'suspense', icon: 'help', color: 'amber', en: 'To classify', fr: 'À classer' },
  salaries: { code: '7010', type: 'income', icon: 'briefcase', color: 'green', en: 'Salaries', fr: 'Salaires' },
  selfEmployment: { code: '7020', type: 'income', icon: 'laptop', color: 'green', en: 'Self-employment', fr: 'Activité indépendante' },
  benefits: { code: '7030', type: 'income', icon: 'people', color: 'green', en: 'Benefits', fr: 'Allocations' },
  pensions: { code: '7040', type: 'income', icon: 'sunny', color: 'green', en: 'Pensions', fr: 'Retraites et pensions' },
  rentalIncome: { code: '7050', type: 'income', icon: 'key', color: 'green', en: 'Rental income', fr: 'Loyers perçus' },
  interestIncome: { code: '7060', type: 'income', icon: 'leaf', color: 'green', en: 'Interest and dividends', fr: 'Intérêts et dividendes' },
  otherIncome: { code: '7090', type: 'income', icon: 'gift', color: 'green', en: 'Other income', fr: 'Autres revenus' },
  groceries: { code: '6010', type: 'expense', icon: 'basket', color: 'orange', en: 'Groceries', fr: 'Alimentation' },
  housing: { code: '6020', type: 'expense', icon: 'home', color: 'blue', en: 'Housing', fr: 'Logement' },
  rent: { code: '6021', type: 'expense', parentKey: 'housing', icon: 'key', color: 'blue', en: 'Rent and charges', fr: 'Loyer et charges' },
  energy: { code: '6022', type: 'expense', parentKey: 'housing', icon: 'flash', color: 'blue', en: 'Energy', fr: 'Énergie' },
  water: { code: '6023', type: 'expense', parentKey: 'housing', icon: 'water', color: 'blue', en: 'Water', fr: 'Eau' },
  homeInsurance: { code: '6024', type: 'expense', parentKey: 'housing', icon: 'shield-checkmark', color: 'blue', en: 'Home insurance', fr: 'Assurance habitation' },
  homeMaintenance: { code: '6025', type: 'expense', parentKey: 'housing', icon: 'hammer', color: 'blue', en: 'Repairs and furniture', fr: 'Travaux et mobilier' },
  children: { code: '6030', type: 'expense', icon: 'school', color: 'pink', en: 'Children', fr: 'Enfants' },
  childcare: { code: '6031', type: 'expense', parentKey: 'children', icon: 'happy', color: 'pink', en: 'Childcare', fr: 'Garde d’enfants' },
  schooling: { code: '6032', type: 'expense', parentKey: 'children', icon: 'book', color: 'pink', en: 'School and activities', fr: 'École et activités' },
  leisure: { code: '6040', type: 'expense', icon: 'ticket', color: 'violet', en: 'Leisure', fr: 'Loisirs' },
  outings: { code: '6041', type: 'expense', parentKey: 'leisure', icon: 'film', color: 'violet', en: 'Outings and culture', fr: 'Sorties et culture' },
  sport: { code: '6042', type: 'expense', parentKey: 'leisure', icon: 'barbell', color: 'violet', en: 'Sport', fr: 'Sport' },
  holidays: { code: '6043', type: 'expense', parentKey: 'leisure', icon: 'airplane', color: 'violet', en: 'Holidays', fr: 'Vacances' },
  subscriptions: { code: '6044', type: 'expense', parentKey: 'leisure', icon: 'tv', color: 'violet', en: 'Subscriptions', fr: 'Abonnements' },
  transport: { code: '6050', type: 'expense', icon: 'car', color: 'teal', en: 'Transport', fr: 'Transport' },
  fuel: { code: '6051', type: 'expense', parentKey: 'transport', icon: 'speedometer', color: 'teal', en: 'Fuel', fr: 'Carburant' },
  publicTransport: { code: '6052', type: 'expense', parentKey: 'transport', icon: 'train', color: 'teal', en: 'Trains, buses and taxis', fr: 'Train, bus et taxi' },
  vehicleInsurance: { code: '6053', type: 'expense', parentKey: 'transport', icon: 'shield-checkmark', color: 'teal', en: 'Car insurance', fr: 'Assurance auto' },
  vehicleMaintenance: { code: '6054', type: 'expense', parentKey: 'transport', icon: 'construct', color: 'teal', en: 'Car servicing', fr: 'Entretien auto' },
  tollsAndParking: { code: '6055', type: 'expense', parentKey: 'transport', icon: 'trail-sign', color: 'teal', en: 'Tolls and parking', fr: 'Péages et parking' },
  restaurants: { code: '6060', type: 'expense', icon: 'restaurant', color: 'amber', en: 'Restaurants', fr: 'Restaurants' },
  shopping: { code: '6070', type: 'expense', icon: 'bag-handle', color: 'violet', en: 'Shopping', fr: 'Achats' },
  clothing: { code: '6071', type: 'expense', parentKey: 'shopping', icon: 'shirt', color: 'violet', en: 'Clothing', fr: 'Habillement' },
  personalCare: { code: '6072', type: 'expense', parentKey: 'shopping', icon: 'cut', color: 'violet', en: 'Personal care', fr: 'Soins et beauté' },
  health: { code: '6080', type: 'expense', icon: 'medkit', color: 'green', en: 'Health', fr: 'Santé' },
  medicalCare: { code: '6081', type: 'expense', parentKey: 'health', icon: 'pulse', color: 'green', en: 'Doctor and pharmacy', fr: 'Médecin et pharmacie' },
  healthInsurance: { code: '6082', type: 'expense', parentKey: 'health', icon: 'shield-checkmark', color: 'green', en: 'Health insurance', fr: 'Mutuelle' },
  telecom: { code: '6090', type: 'expense', icon: 'wifi', color: 'teal', en: 'Phone and internet', fr: 'Téléphone et internet' },
  giftsAndDonations: { code: '6100', type: 'expense', icon: 'gift', color: 'pink', en: 'Gifts and donations', fr: 'Cadeaux et dons' },
  pets: { code: '6110', type: 'expense', icon: 'paw', color: 'amber', en: 'Pets', fr: 'Animaux' },
  taxes: { code: '6300', type: 'expense', icon: 'receipt', color: 'slate', en: 'Taxes', fr: 'Impôts et taxes' },
  financialCosts: { code: '6600', type: 'expense', icon: 'business', color: 'amber', en: 'Financial costs', fr: 'Frais financiers' },
  loanInterest: { code: '6610', type: 'expense', parentKey: 'financialCosts', icon: 'trending-down', color: 'amber', en: 'Loan interest', fr: 'Intérêts d’emprunt' },
  loanInsurance: { code: '6620', type: 'expense', parentKey: 'financialCosts', icon: 'shield-checkmark', color: 'amber', en: 'Loan insurance', fr: 'Assurance emprunteur' },
  bankFees: { code: '6630', type: 'expense', parentKey: 'financialCosts', icon: 'card', color: 'amber', en: 'Bank fees', fr: 'Frais bancaires' },
  otherExpenses: { code: '6900', type: 'expense', icon: 'pricetag', color: 'slate', en: 'Other expenses', fr: 'Autres dépenses' },
} satisfies Record<string, SeedAccount>;

export type SeedKey = keyof typeof SEED_ACCOUNTS;
