import type { SeedKey } from '../../src/domain/seedAccounts';
import type { PaymentMethod, RecurrenceInterval } from './types';

export interface SeriesTemplate {
  categoryKey: SeedKey;
  /** A household uses one of them. */
  names: string[];
  interval: RecurrenceInterval;
  method: PaymentMethod;
  /** The range of one payment at the end date, in euros. */
  euros: [number, number];
  /** The share of households that have the series; all of them by default. */
  probability?: number;
  /** The relative spread between payments; none by default. */
  variation?: number;
  /** The series can start late or stop early. */
  isCancellable?: boolean;
  /** For a yearly series, 1 to 12; drawn by default. */
  month?: number;
}

// prettier-ignore
export const RENT_TEMPLATE: SeriesTemplate =
  { categoryKey: 'rent', names: ['FONCIA LOYER', 'CDC HABITAT', 'SCI LES TILLEULS'], interval: 'monthly', method: 'directDebit', euros: [720, 1250] };

// prettier-ignore
export const OWNER_TEMPLATES: SeriesTemplate[] = [
  { categoryKey: 'rent', names: ['CITYA SYNDIC COPROPRIETE', 'NEXITY SYNDIC', 'CABINET THIERRY'], interval: 'quarterly', method: 'directDebit', euros: [420, 620], variation: 0.06 },
  { categoryKey: 'taxes', names: ['DGFIP TAXE FONCIERE'], interval: 'yearly', method: 'directDebit', euros: [980, 1480], month: 10 },
];

// prettier-ignore
export const COMMON_TEMPLATES: SeriesTemplate[] = [
  { categoryKey: 'energy', names: ['EDF CLIENTS PARTICULIERS', 'ENERCOOP', 'OCTOPUS ENERGY'], interval: 'monthly', method: 'directDebit', euros: [78, 150] },
  { categoryKey: 'energy', names: ['ENGIE', 'GAZ DE BORDEAUX'], interval: 'monthly', method: 'directDebit', euros: [55, 110], probability: 0.6, variation: 0.25 },
  { categoryKey: 'water', names: ['VEOLIA EAU', 'SUEZ EAU FRANCE', 'SAUR'], interval: 'quarterly', method: 'directDebit', euros: [95, 160], variation: 0.15 },
  { categoryKey: 'homeInsurance', names: ['MAIF HABITATION', 'PACIFICA', 'AXA FRANCE IARD'], interval: 'yearly', method: 'directDebit', euros: [260, 460] },
  { categoryKey: 'vehicleInsurance', names: ['MACIF ASSURANCE AUTO', 'MATMUT', 'DIRECT ASSURANCE'], interval: 'monthly', method: 'directDebit', euros: [42, 78] },
  { categoryKey: 'healthInsurance', names: ['HARMONIE MUTUELLE', 'MGEN', 'MALAKOFF HUMANIS'], interval: 'monthly', method: 'directDebit', euros: [62, 128], probability: 0.85 },
  { categoryKey: 'telecom', names: ['ORANGE SA', 'FREE TELECOM', 'SFR FIXE'], interval: 'monthly', method: 'directDebit', euros: [29, 49] },
  { categoryKey: 'telecom', names: ['FREE MOBILE', 'BOUYGUES TELECOM', 'SOSH'], interval: 'monthly', method: 'directDebit', euros: [12, 30], variation: 0.08 },
  { categoryKey: 'subscriptions', names: ['NETFLIX.COM', 'DISNEY PLUS', 'CANAL PLUS'], interval: 'monthly', method: 'card', euros: [9, 22], probability: 0.85, isCancellable: true },
  { categoryKey: 'subscriptions', names: ['SPOTIFY', 'DEEZER'], interval: 'monthly', method: 'card', euros: [11, 20], probability: 0.7, isCancellable: true },
  { categoryKey: 'subscriptions', names: ['OUEST FRANCE', 'LE MONDE', 'MEDIAPART'], interval: 'monthly', method: 'directDebit', euros: [9, 19], probability: 0.4, isCancellable: true },
  { categoryKey: 'subscriptions', names: ['MICROSOFT 365', 'BAYARD PRESSE', 'DROPBOX'], interval: 'yearly', method: 'card', euros: [59, 119], probability: 0.6 },
  { categoryKey: 'sport', names: ['BASIC FIT', 'FITNESS PARK', 'CLIMB UP'], interval: 'monthly', method: 'directDebit', euros: [24, 45], probability: 0.6, isCancellable: true },
  { categoryKey: 'publicTransport', names: ['NAVIGO ANNUEL', 'SEMITAN NAOLIB', 'KEOLIS'], interval: 'monthly', method: 'directDebit', euros: [38, 86], probability: 0.5, isCancellable: true },
  { categoryKey: 'groceries', names: ['AMAP DES TROIS RIVIERES', 'POTAGER CITY'], interval: 'weekly', method: 'card', euros: [14, 26], probability: 0.5, variation: 0.1, isCancellable: true },
  { categoryKey: 'otherExpenses', names: ['SHIVA MENAGE', 'MME DA SILVA'], interval: 'weekly', method: 'transferOut', euros: [30, 48], probability: 0.25, isCancellable: true },
  { categoryKey: 'giftsAndDonations', names: ['RESTOS DU COEUR', 'MEDECINS SANS FRONTIERES', 'UNICEF'], interval: 'monthly', method: 'directDebit', euros: [10, 25], probability: 0.5, isCancellable: true },
  { categoryKey: 'bankFees', names: ['COTISATION OFFRE GROUPEE', 'FRAIS TENUE DE COMPTE'], interval: 'monthly', method: 'bankOperation', euros: [4, 13] },
];

// prettier-ignore
export const PARENT_TEMPLATES: SeriesTemplate[] = [
  { categoryKey: 'childcare', names: ['CRECHE LES PETITS PAS', 'URSSAF PAJEMPLOI', 'BABILOU'], interval: 'monthly', method: 'directDebit', euros: [260, 380], variation: 0.12 },
  { categoryKey: 'schooling', names: ['REGIE CANTINE SCOLAIRE', 'OGEC SAINT JOSEPH'], interval: 'monthly', method: 'directDebit', euros: [85, 140], variation: 0.2 },
  { categoryKey: 'schooling', names: ['ECOLE DE MUSIQUE', 'CONSERVATOIRE'], interval: 'quarterly', method: 'directDebit', euros: [110, 180], probability: 0.7, isCancellable: true },
  { categoryKey: 'benefits', names: ['CAF ALLOCATIONS FAMILIALES'], interval: 'monthly', method: 'transferIn', euros: [142, 195] },
];

export const EMPLOYER_NAMES = [
  ['ATLANTIC INGENIERIE', 'GROUPE ARMOR', 'NOVALIS CONSEIL', 'ATELIERS DE L OUEST'],
  ['CENTRE HOSPITALIER', 'LUMEN STUDIO', 'TRANSPORTS GUERIN', 'DRFIP RECTORAT'],
];
