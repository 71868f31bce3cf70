// NFKC has no mapping for the CJK Radicals Supplement, and maps U+2F3E to the traditional 戶.
const RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰⻳⼾';
const IDEOGRAPHS = '民虎西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙龟户';

/** Replaces the look-alike radicals of a PDF printed by a browser (U+2F2F for 工) with ideographs. */
export function replaceRadicals(text) {
  return text.replace(
    /[\u2E80-\u2FDF]/g,
    (radical) => IDEOGRAPHS[RADICALS.indexOf(radical)] ?? radical.normalize('NFKC'),
  );
}
