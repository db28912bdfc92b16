import type { SeedKey } from '../../src/domain/seedAccounts';

export interface SpendingTemplate {
  categoryKey: SeedKey;
  purchasesPerYear: number;
  /** The range of one purchase at the end date, in euros. Small amounts are the most frequent. */
  euros: [number, number];
  /** How many merchants the household uses at one time. */
  merchantCount: number;
  chainNames: string[];
  /** The first words of invented local shops. */
  trades: string[];
  /** Months, 1 to 12, with three times as many purchases. */
  peakMonths?: number[];
  refundProbability?: number;
}

// prettier-ignore
export const SPENDING_TEMPLATES: SpendingTemplate[] = [
  { categoryKey: 'groceries', purchasesPerYear: 125, euros: [18, 175], merchantCount: 5, chainNames: ['CARREFOUR MARKET', 'E.LECLERC', 'LIDL', 'SUPER U', 'INTERMARCHE', 'AUCHAN', 'MONOPRIX', 'PICARD', 'BIOCOOP', 'ALDI', 'GRAND FRAIS', 'FRANPRIX', 'NATURALIA'], trades: ['SUPERMARCHE'] },
  { categoryKey: 'groceries', purchasesPerYear: 175, euros: [2, 34], merchantCount: 7, chainNames: ['MARIE BLACHERE', 'LA MIE CALINE'], trades: ['BOULANGERIE', 'BOUCHERIE', 'FROMAGERIE', 'PRIMEUR', 'POISSONNERIE', 'FOURNIL'] },
  { categoryKey: 'restaurants', purchasesPerYear: 78, euros: [8, 85], merchantCount: 12, chainNames: ['MCDONALDS', 'BURGER KING', 'UBER EATS', 'DELIVEROO', 'STARBUCKS', 'DEL ARTE', 'SUSHI SHOP'], trades: ['BISTROT', 'CREPERIE', 'PIZZERIA', 'BRASSERIE', 'RESTAURANT', 'CAFE'], peakMonths: [7] },
  { categoryKey: 'fuel', purchasesPerYear: 30, euros: [42, 88], merchantCount: 3, chainNames: ['TOTALENERGIES', 'ESSO EXPRESS', 'AVIA', 'SHELL', 'DYNEFF'], trades: ['STATION'] },
  { categoryKey: 'tollsAndParking', purchasesPerYear: 34, euros: [2, 32], merchantCount: 4, chainNames: ['VINCI AUTOROUTES', 'COFIROUTE', 'SANEF', 'INDIGO PARK', 'EFFIA', 'PAYBYPHONE'], trades: ['PARKING'], peakMonths: [7, 8] },
  { categoryKey: 'publicTransport', purchasesPerYear: 14, euros: [6, 120], merchantCount: 3, chainNames: ['SNCF CONNECT', 'RATP', 'BLABLACAR', 'FLIXBUS', 'OUIGO'], trades: ['TAXI'], refundProbability: 0.05 },
  { categoryKey: 'vehicleMaintenance', purchasesPerYear: 3, euros: [45, 520], merchantCount: 2, chainNames: ['NORAUTO', 'FEU VERT', 'SPEEDY', 'MIDAS'], trades: ['GARAGE'] },
  { categoryKey: 'homeMaintenance', purchasesPerYear: 24, euros: [12, 320], merchantCount: 5, chainNames: ['LEROY MERLIN', 'IKEA', 'CASTORAMA', 'BRICO DEPOT', 'MAISONS DU MONDE', 'JARDILAND'], trades: ['QUINCAILLERIE', 'PLOMBERIE'], peakMonths: [4, 5], refundProbability: 0.05 },
  { categoryKey: 'clothing', purchasesPerYear: 28, euros: [14, 135], merchantCount: 6, chainNames: ['KIABI', 'ZARA', 'H&M', 'UNIQLO', 'VINTED', 'ZALANDO', 'GEMO', 'OKAIDI'], trades: ['CHAUSSURES', 'BOUTIQUE'], peakMonths: [1, 7, 9], refundProbability: 0.12 },
  { categoryKey: 'shopping', purchasesPerYear: 30, euros: [8, 130], merchantCount: 4, chainNames: ['AMAZON PAYMENTS', 'FNAC', 'DARTY', 'ACTION', 'CDISCOUNT', 'HEMA'], trades: ['BAZAR'], peakMonths: [11, 12], refundProbability: 0.06 },
  { categoryKey: 'personalCare', purchasesPerYear: 15, euros: [14, 68], merchantCount: 3, chainNames: ['SEPHORA', 'YVES ROCHER', 'NOCIBE'], trades: ['COIFFURE', 'INSTITUT'] },
  { categoryKey: 'medicalCare', purchasesPerYear: 32, euros: [5, 75], merchantCount: 5, chainNames: ['OPTIC 2000', 'CERBALLIANCE'], trades: ['PHARMACIE', 'DOCTEUR', 'CABINET DENTAIRE'], peakMonths: [1, 2], refundProbability: 0.25 },
  { categoryKey: 'outings', purchasesPerYear: 28, euros: [9, 85], merchantCount: 6, chainNames: ['PATHE', 'UGC', 'CULTURA', 'TICKETMASTER'], trades: ['CINEMA', 'LIBRAIRIE', 'THEATRE', 'MUSEE'] },
  { categoryKey: 'sport', purchasesPerYear: 12, euros: [8, 120], merchantCount: 3, chainNames: ['DECATHLON', 'INTERSPORT'], trades: ['PISCINE', 'TENNIS CLUB'], peakMonths: [9], refundProbability: 0.05 },
  { categoryKey: 'holidays', purchasesPerYear: 11, euros: [70, 690], merchantCount: 5, chainNames: ['AIRBNB', 'BOOKING.COM', 'AIR FRANCE', 'EASYJET', 'CENTER PARCS', 'GITES DE FRANCE'], trades: ['HOTEL', 'CAMPING'], peakMonths: [2, 7, 8] },
  { categoryKey: 'giftsAndDonations', purchasesPerYear: 13, euros: [15, 110], merchantCount: 4, chainNames: ['INTERFLORA', 'KING JOUET', 'NATURE ET DECOUVERTES', 'LEETCHI'], trades: ['FLEURISTE', 'BIJOUTERIE'], peakMonths: [12] },
];

/** Merchants whose label does not tell which of two categories a purchase belongs to. */
export const SECONDARY_CATEGORY_KEYS: Partial<Record<string, SeedKey>> = {
  'E.LECLERC': 'fuel',
  'SUPER U': 'fuel',
  MONOPRIX: 'clothing',
  'AMAZON PAYMENTS': 'giftsAndDonations',
  FNAC: 'outings',
  DECATHLON: 'clothing',
};

/** The first words of local shops whose name has no keyword. */
export const OPAQUE_PREFIXES = ['SARL', 'SAS', 'ETS', 'MAISON', 'SUMUP *', 'ZETTLE *'];

// prettier-ignore
export const LOCAL_SUFFIXES = [
  'DU PORT', 'DU CENTRE', 'DE LA GARE', 'DES HALLES', 'DU CHATEAU', 'SAINT CLAIR', 'BELLEVUE',
  'DES LILAS', 'VICTOR HUGO', 'DE L ERDRE', 'GRASLIN', 'BEAULIEU', 'DES ARTS', 'SAINTE ANNE',
];

// prettier-ignore
export const SURNAMES = [
  'MOREAU', 'LE GOFF', 'GARNIER', 'ROUSSEL', 'BENALI', 'CHEVALIER', 'NGUYEN', 'PERRIN', 'FAURE',
  'MARCHAND', 'DUVAL', 'LEMOINE', 'BARBIER', 'RENAUD', 'COLIN', 'VIDAL', 'PEREIRA', 'GUILLOU',
  'AUBERT', 'CARON', 'HAMON', 'TESSIER', 'DIALLO', 'MAILLARD', 'BRIAND', 'JOLY', 'ROCHE', 'MEUNIER',
];
