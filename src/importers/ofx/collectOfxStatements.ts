import { CHUNK_SIZE, yieldToEventLoop } from '../../domain/chunks';
import { AppError } from '../../domain/errors';
import { assertRowCount } from '../importLimits';
import { type OfxTag, scanOfxTags } from './scanOfxTags';

/** The first non-blank text of each tag, by tag name. */
export type OfxFields = Map<string, string>;

export interface OfxStatement {
  isCreditCard: boolean;
  fields: OfxFields;
  ledgerBalance: OfxFields;
  transactions: OfxFields[];
}

const TAGS_PER_CHUNK = CHUNK_SIZE * 5;
const STATEMENT_STARTS = new Set(['STMTRS', 'CCSTMTRS']);
const STATEMENT_ENDS = new Set(['/STMTRS', '/CCSTMTRS', '/STMTTRNRS', '/CCSTMTTRNRS']);
/** After these, fields no longer belong to a transaction or to the ledger balance. */
const SECTION_ENDS = new Set(['/STMTTRN', '/BANKTRANLIST', '/LEDGERBAL', 'AVAILBAL', 'STMTTRNP']);
const TEXT_TAGS = new Set(['NAME', 'MEMO']);
const STANDARD_TAGS = new Set(
  `STMTTRN BANKTRANLIST LEDGERBAL STMTRS CCSTMTRS OFX TRNTYPE DTPOSTED DTUSER DTAVAIL TRNAMT FITID
   CORRECTFITID CORRECTACTION SRVRTID CHECKNUM REFNUM SIC PAYEEID NAME EXTDNAME PAYEE ADDR1 CITY
   PHONE BANKACCTTO CCACCTTO MEMO IMAGEDATA CURRENCY ORIGCURRENCY INV401KSOURCE`.split(/\s+/),
);

/** Groups the fields of a complete OFX document by statement and transaction. */
export async function collectOfxStatements(text: string): Promise<OfxStatement[]> {
  const statements: OfxStatement[] = [];
  let statement: OfxStatement | null = null;
  let fields: OfxFields | null = null;
  let isComplete = false;
  let tagCount = 0;
  let transactionCount = 0;

  for (const tag of mergeStrayTags(scanOfxTags(text))) {
    if (++tagCount % TAGS_PER_CHUNK === 0) await yieldToEventLoop();

    if (tag.name === '/OFX') {
      isComplete = true;
    } else if (STATEMENT_STARTS.has(tag.name)) {
      statement = createOfxStatement(tag.name === 'CCSTMTRS');
      statements.push(statement);
      fields = statement.fields;
      isComplete = false;
    } else if (!statement || STATEMENT_ENDS.has(tag.name)) {
      statement = null;
    } else if (tag.name === 'STMTTRN') {
      assertRowCount(++transactionCount);
      fields = new Map();
      statement.transactions.push(fields);
    } else if (tag.name === 'LEDGERBAL') {
      fields = statement.ledgerBalance;
    } else if (SECTION_ENDS.has(tag.name)) {
      fields = statement.fields;
    } else if (fields && !fields.get(tag.name)) {
      fields.set(tag.name, tag.text.trim());
    }
  }

  if (!isComplete || statements.length === 0) throw new AppError('fileUnrecognized');
  return statements;
}

function createOfxStatement(isCreditCard: boolean): OfxStatement {
  return { isCreditCard, fields: new Map(), ledgerBalance: new Map(), transactions: [] };
}

/** Joins the text around a tag such as `<BR/>` inside a name or a memo. */
function* mergeStrayTags(tags: Iterable<OfxTag>): Generator<OfxTag> {
  let previousTag: OfxTag = { name: '', text: '' };
  let previousText = '';
  for (const tag of tags) {
    if (TEXT_TAGS.has(previousTag.name) && isStrayTag(tag.name, previousText)) {
      previousTag.text += ` ${tag.text}`;
    } else {
      yield previousTag;
      previousTag = tag;
    }
    previousText = tag.text;
  }
  yield previousTag;
}

/** An unknown tag that starts its own line is a bank's extension, not part of the text. */
function isStrayTag(name: string, previousText: string): boolean {
  if (STANDARD_TAGS.has(name.replace('/', ''))) return false;
  const trailingSpace = previousText.slice(previousText.trimEnd().length);
  return name === 'BR' || !/[\r\n]/.test(trailingSpace);
}
