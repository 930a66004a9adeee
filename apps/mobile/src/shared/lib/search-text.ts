const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Folds width, case, kana type, dashes and spaces, so that `ﾏｲﾊﾞｽ` matches `まいばす`. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/[ァィゥェォッャュョ]/g, (smallKana) =>
      String.fromCharCode(smallKana.charCodeAt(0) + 1),
    )
    .replace(/[-‐―−]/g, 'ー')
    .replace(/[\s・]/g, '');
}
