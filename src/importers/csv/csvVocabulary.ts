import { normalizeSearchText } from '../../domain/text';

/** What a header says of its column. The values have the last word. */
export type HeaderRole =
  | 'postingDate'
  | 'operationDate'
  | 'otherDate'
  | 'amount'
  | 'debit'
  | 'credit'
  | 'payment'
  | 'foreign'
  | 'fee'
  | 'balance'
  | 'currency'
  | 'status'
  | 'description'
  | 'type'
  | 'ignored'
  | 'unknown';

/** Matches any of the `|`-separated patterns as whole words. */
function matchWords(patterns: string): RegExp {
  return new RegExp(`\\b(?:${patterns.replace(/\s*\n\s*/g, '')})\\b`);
}

const DATE_WORDS = matchWords('dates?|dt|day|jour|datetime|timestamp');
const POSTING_WORDS = matchWords(`post|posted|posting|book|booked|booking|compta\\w*|completed|
  completion|settled|fin|finished|cleared|clearing|ecriture|process\\w*|traitement|inscription|
  enregistrement|report`);
const OTHER_DATE_WORDS = matchWords(`val|value|valeur|valuta|due|echeance|statement|releve|
  interest|effective|settlement|reglement|export|pointage`);
const DEBIT_WORDS = matchWords(`debits?|debite|debited|dr|out|outflows?|outgoings?|withdrawals?|
  withdrawn|retraits?|sorties?|depenses?|expenses?|spent|paye|decaisse|decaissements?`);
const CREDIT_WORDS =
  matchWords(`credits?|credite|credited|cr|^in|(?:paid|money|funds|amount) in$|(?:paid|money|funds) in|
  inflows?|incomings?|income|deposits?|depots?|entrees?|recettes?|revenus?|received|receipts|
  lodgements?|recu|encaisse|encaissements?|versements?`);
const IDENTIFIER_WORDS = matchWords(`id|iban|bic|code|no|n|num|number|numero|limit|plafond|rate|
  taux|cours|vat|tva|tax|points|holder|cardholder|member|titulaire|category|categories?|
  subcategory|secteur|address|adresse|city|ville|town|country|pays|zip|postcode|time|heure|emoji`);

/** The first pattern that matches gives the role. */
const ROLE_PATTERNS: [HeaderRole, RegExp][] = [
  [
    'foreign',
    matchWords(`orig|origin\\w*|local|locale|foreign|etrangere?s?|exchange|fx|
    (?:montant|debit|credit) (?:en )?devises?(?! du compte)`),
  ],
  ['balance', matchWords('balance|bal|solde|saldo|accountbalance|running|cumul')],
  ['amount', matchWords('(?:excl\\w*|incl\\w*|before|after|of|hors|avec|sans) (?:fees?|frais)')],
  ['fee', matchWords('fees?|frais|commissions?')],
  ['ignored', IDENTIFIER_WORDS],
  ['payment', /^(?:payments?|paiements?)$/],
  ['amount', matchWords('amounts?|amt|montants?|somme|sum|value|valeur|net|gross|brut|total')],
  ['currency', matchWords('currency|ccy|devise|monnaie')],
  ['status', matchWords('status|statut|state|etat')],
  ['type', matchWords('type|mode|method|moyen|sens|direction')],
  ['amount', matchWords('(?:debit|credit) (?:du |en |au )?compte')],
  ['ignored', matchWords('account|compte|card|carte|product|produit|bank|banque|receipt')],
  [
    'description',
    matchWords(`descriptions?|desc|libelles?|labels?|name|nom|merchant|commercant|
    marchand|memo|narrative|narration|details?|messages?|communications?|references?|ref|motif|
    objet|notes?|comments?|commentaires?|texte?|intitule|designation|particulars|tiers|partner|
    purpose|notifications?|informations?|recipient|payer|destinataire|remarks?|nature|
    counter ?party|contrepartie|payee|beneficiaire|beneficiary|donneur|emetteur|sender|creditor|
    debtor|creancier`),
  ],
];

export function classifyHeader(header: string): HeaderRole {
  const words = splitHeaderWords(header);
  if (DATE_WORDS.test(words)) return classifyDateHeader(header);

  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
  if (role !== 'amount' && role !== 'unknown') return role;
  const isDebit = DEBIT_WORDS.test(words) || words === 'charges';
  const isCredit = CREDIT_WORDS.test(words);
  if (isDebit && isCredit) return 'amount';
  if (isDebit) return 'debit';
  return isCredit ? 'credit' : role;
}

/** "Billing amount", as opposed to a "Transaction amount" in the merchant's currency. */
export function isAccountCurrencyHeader(header: string): boolean {
  return /\b(?:billing|billed|facture|account currency|devise du compte)\b/.test(
    splitWords(header),
  );
}

/** For a column that holds dates, whose header need not say "date". */
export function classifyDateHeader(header: string): 'postingDate' | 'operationDate' | 'otherDate' {
  const words = splitHeaderWords(header);
  if (OTHER_DATE_WORDS.test(words)) return 'otherDate';
  return POSTING_WORDS.test(words) ? 'postingDate' : 'operationDate';
}

const DEBIT_MARKER = /^(?:-|d|db|dr|deb|dbit|debit|out|af|withdrawal|expense|depense|sortie)$/;
const CREDIT_MARKER = /^(?:\+|c|cr|cre|crdt|credit|in|bij|deposit|income|recette|entree)$/;

/** -1 for money out, 1 for money in, null for other text. */
export function parseDirection(text: string): -1 | 1 | null {
  const marker = normalizeSearchText(text).replace(/\.$/, '');
  if (DEBIT_MARKER.test(marker)) return -1;
  return CREDIT_MARKER.test(marker) ? 1 : null;
}

const NOT_POSTED_STATUS = matchWords(`pending|reverted|declined|refused|rejected|denied|failed|
  cancell?ed|en attente|en cours|en suspens|a venir|non comptabilise\\w*|
  (?:renvoye|refuse|rejete|decline|annule|echoue)e?s?`);
const POSTED_STATUS = matchWords(`posted|completed?|cleared|settled|booked|executed|
  (?:termine|comptabilise|execute|effectue|valide|accepte)e?s?`);

export function isNotPostedStatus(text: string): boolean {
  return text !== '' && NOT_POSTED_STATUS.test(splitWords(text));
}

export function isStatusText(text: string): boolean {
  const words = splitWords(text);
  return words.split(' ').length <= 2 && (POSTED_STATUS.test(words) || isNotPostedStatus(text));
}

function splitHeaderWords(header: string): string {
  return splitWords(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

/** Lower-case words without accents or punctuation, separated by single spaces. */
export function splitWords(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
