import { expect, test } from 'vitest';
import { CollectionParser } from './CollectionParser.js';

const DOCUMENT = '{"a": [{"b":[1,2]}, "x\\\\", "\\"],"], "c":{"d":[3]}, "e":[ ], "f":[[4], 5]}';

function parseInPieces(json: string, pieceLength: number) {
  const elements: unknown[][] = [];
  const parser = new CollectionParser((...parameters) => elements.push(parameters));
  for (let offset = 0; offset < json.length; offset += pieceLength) {
    parser.writeText(json.slice(offset, offset + pieceLength));
  }
  return { root: parser.parseRoot(), elements };
}

function isAccepted(parseJson: () => unknown): boolean {
  try {
    parseJson();
    return true;
  } catch {
    return false;
  }
}

test.for([1, 2, 7, 1000])('finds each element in pieces of %i characters', (pieceLength) => {
  expect(parseInPieces(DOCUMENT, pieceLength)).toEqual({
    root: { a: [0], c: { d: [3] }, e: [1], f: [2] },
    elements: [
      [{ b: [1, 2] }, 0, 0],
      ['x\\', 0, 1],
      ['"],', 0, 2],
      [[4], 2, 0],
      [5, 2, 1],
    ],
  });
});

test('agrees with JSON.parse on every one-character edit of a document', () => {
  const insertions = ['', ',', '[', ']', '{', '}', '"', '\\', ':', ' ', '1'];
  const editedDocuments = Array.from(DOCUMENT, (_, index) =>
    insertions.flatMap((insertion) =>
      [index, index + 1].map(
        (endIndex) => DOCUMENT.slice(0, index) + insertion + DOCUMENT.slice(endIndex),
      ),
    ),
  ).flat();

  const disagreements = editedDocuments.filter(
    (json) => isAccepted(() => parseInPieces(json, 3)) !== isAccepted(() => JSON.parse(json)),
  );

  expect(disagreements).toEqual([]);
});
