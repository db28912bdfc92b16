export interface OfxTag {
  /** Upper case. A closing tag keeps its slash: `/STMTTRN`. */
  name: string;
  /** The decoded text between this tag and the next. */
  text: string;
}

const MARKUP = /<!\[CDATA\[|<!--|<(\/?[A-Za-z][\w.]{0,40})(?:\s[^<>]{0,400}|\/)?>/;
const ENTITY = /&(#\d{1,7}|#x[\da-f]{1,6}|[a-z]{2,4});/gi;
const NAMED_ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
  ['nbsp', ' '],
]);
const MAX_CODE_POINT = 0x10ffff;

/** Lists the tags in order without nesting them, so SGML, XML and mixtures read alike. */
export function* scanOfxTags(text: string): Generator<OfxTag> {
  const markup = new RegExp(MARKUP, 'g');
  let tag: OfxTag = { name: '', text: '' };
  let position = 0;

  for (let match = markup.exec(text); match; match = markup.exec(text)) {
    tag.text += decodeEntities(text.slice(position, match.index));
    const [token, name] = match;
    if (name !== undefined) {
      yield tag;
      tag = { name: name.toUpperCase(), text: '' };
    } else {
      const isComment = token === '<!--';
      const terminator = isComment ? '-->' : ']]>';
      const end = text.indexOf(terminator, markup.lastIndex);
      if (end === -1) break;
      if (!isComment) tag.text += text.slice(markup.lastIndex, end);
      markup.lastIndex = end + terminator.length;
    }
    position = markup.lastIndex;
  }
  yield tag;
}

/** A bare ampersand and an unknown entity stay as they are. */
function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(ENTITY, (entity, name: string) => {
    if (!name.startsWith('#')) return NAMED_ENTITIES.get(name.toLowerCase()) ?? entity;
    const codePoint = Number(`0${name.slice(1)}`);
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
  });
}
