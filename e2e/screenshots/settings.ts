function readList(value: string): string[] {
  return value.split(',').map((item) => item.trim());
}

export const SCREENSHOT_SETTINGS = {
  languages: readList(process.env.SCREENSHOT_LANGUAGES ?? 'en'),
  widths: readList(process.env.SCREENSHOT_WIDTHS ?? '360').map(Number),
  fontScale: Number(process.env.SCREENSHOT_FONT_SCALE ?? '1'),
  runsAccessibilityScan: process.env.SCREENSHOT_AXE === '1',
};
