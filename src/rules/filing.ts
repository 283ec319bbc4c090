import { FILING_KEYWORDS } from './filingKeywords';
import { foldText } from './text/foldText';

const BETWEEN_WORDS = /[^\p{L}\p{M}]+/gu;

/** Folded words, each between spaces of its own, so that "contract" is not in "contractor". */
function spacedWords(text: string): string {
  return foldText(text)
    .split(BETWEEN_WORDS)
    .filter((word) => word !== '')
    .map((word) => ` ${word} `)
    .join('');
}

function keywordsOf(vaultId: string): string[] {
  const keywords = Object.values(FILING_KEYWORDS[vaultId]).flatMap((list) => list.split(','));
  return [...new Set(keywords.map(spacedWords))];
}

function evidenceFor(vaultId: string, words: string) {
  const found = keywordsOf(vaultId).filter((keyword) => words.includes(keyword));
  return {
    vaultId,
    mentions: found.reduce((sum, keyword) => sum + words.split(keyword).length - 1, 0),
    firstMention: Math.min(...found.map((keyword) => words.indexOf(keyword))),
  };
}

/** The preset that a page mentions most or, on a tie, nearest its top. Null if it mentions none. */
export function vaultIdForText(text: string): string | null {
  const words = spacedWords(text);
  const ranked = Object.keys(FILING_KEYWORDS)
    .map((vaultId) => evidenceFor(vaultId, words))
    .filter(({ mentions }) => mentions > 0)
    .sort((a, b) => b.mentions - a.mentions || a.firstMention - b.firstMention);
  return ranked[0]?.vaultId ?? null;
}
