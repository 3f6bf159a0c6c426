const BROWSER_DEFAULT_SIZE = 16;

let scale: number | undefined;

/** Type is set in rem, so the browser's own font size enlarges it. */
export const useTextScale = (): number => readScale();

const readScale = (): number =>
  (scale ??=
    parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_SIZE);
