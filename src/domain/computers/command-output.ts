const ESCAPE = '\u001b';
const CONTROL_SEQUENCE = new RegExp(`${ESCAPE}\\[[\\d;?]*[A-Za-z]`, 'g');
const MAX_BLOCK_LENGTH = 2000;

/** Removes terminal colours and trailing white space, and turns each line ending into `\n`. */
export function normalizeOutput(output: string): string {
  return output
    .replace(CONTROL_SEQUENCE, '')
    .replace(/\r+\n?/g, '\n')
    .trimEnd();
}

/** Splits text into the rows of a virtualised list, at a line break wherever there is one. */
export function splitIntoBlocks(text: string, maxBlockLength = MAX_BLOCK_LENGTH): string[] {
  const blocks: string[] = [];
  let startIndex = 0;
  while (text.length - startIndex > maxBlockLength) {
    const breakIndex = text.slice(startIndex, startIndex + maxBlockLength + 1).lastIndexOf('\n');
    const hasBreak = breakIndex >= 0;
    const endIndex = startIndex + (hasBreak ? breakIndex : maxBlockLength);
    blocks.push(text.slice(startIndex, endIndex));
    startIndex = hasBreak ? endIndex + 1 : endIndex;
  }
  return startIndex < text.length ? [...blocks, text.slice(startIndex)] : blocks;
}
