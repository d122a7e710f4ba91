import { ApiError } from '../api/ApiError.js';

/** Both limits apply to each text that `JSON.parse` gets, whose memory use grows with both. */
const MAX_FRAGMENT_LENGTH = 8 * 1024 * 1024;
const MAX_FRAGMENT_VALUE_COUNT = 10_000;
/** The nesting depth inside an array that is a property of the root object. */
const COLLECTION_DEPTH = 2;
const ONLY_WHITESPACE = /^[ \t\r\n]*$/;

/** The JSON text of one element, or of everything outside the collections. */
interface Fragment {
  text: string;
  valueCount: number;
}

/**
 * Parses a JSON object incrementally, so that memory use does not grow with the document. It only
 * finds where each element of a collection (a top-level array) ends; `JSON.parse` checks the syntax.
 * Its methods throw a `SyntaxError`, or a 413 `ApiError` for a fragment over a limit.
 */
export class CollectionParser {
  private readonly root: Fragment = { text: '', valueCount: 0 };
  private fragment = this.root;
  private collectionIndex = 0;
  private elementIndex = 0;
  private depth = 0;
  private isInString = false;
  private isEscaped = false;

  constructor(
    private readonly onElement: (
      element: unknown,
      collectionIndex: number,
      elementIndex: number,
    ) => void,
  ) {}

  writeText(text: string): void {
    let startIndex = 0;
    for (let index = 0; index < text.length; index += 1) {
      const character = text.charAt(index);
      if (this.scanCharacter(character)) {
        this.appendText(text.slice(startIndex, index));
        this.handleDelimiter(character);
        startIndex = index + 1;
      }
    }
    const isPadding = text !== '' && !this.isInString && ONLY_WHITESPACE.test(text);
    this.appendText(isPadding ? ' ' : text.slice(startIndex));
  }

  /** Returns the document with each collection replaced by `[collectionIndex]`. */
  parseRoot(): unknown {
    return JSON.parse(this.root.text);
  }

  /** Returns true for a bracket of a collection, or a comma between its elements. */
  private scanCharacter(character: string): boolean {
    if (this.isInString) {
      this.isInString = this.isEscaped || character !== '"';
      this.isEscaped = !this.isEscaped && character === '\\';
      return false;
    }
    const isBetweenElements = this.fragment !== this.root && this.depth === COLLECTION_DEPTH;
    switch (character) {
      case '"':
        this.isInString = true;
        return false;
      case '[':
      case '{':
        this.fragment.valueCount += 1;
        this.depth += 1;
        return character === '[' && this.depth === COLLECTION_DEPTH;
      case ']':
      case '}':
        this.depth -= 1;
        return isBetweenElements;
      case ',':
        this.fragment.valueCount += 1;
        return isBetweenElements;
      default:
        return false;
    }
  }

  private handleDelimiter(delimiter: string): void {
    if (delimiter === '[') {
      this.root.text += `[${this.collectionIndex}`;
      this.elementIndex = 0;
      this.fragment = { text: '', valueCount: 0 };
    } else if (delimiter === ',') {
      this.emitElement();
    } else {
      if (this.elementIndex > 0 || !ONLY_WHITESPACE.test(this.fragment.text)) this.emitElement();
      this.root.text += delimiter;
      this.collectionIndex += 1;
      this.fragment = this.root;
    }
  }

  private emitElement(): void {
    this.onElement(JSON.parse(this.fragment.text), this.collectionIndex, this.elementIndex);
    this.elementIndex += 1;
    this.fragment = { text: '', valueCount: 0 };
  }

  private appendText(text: string): void {
    const { fragment } = this;
    fragment.text += text;
    if (
      fragment.text.length > MAX_FRAGMENT_LENGTH ||
      fragment.valueCount > MAX_FRAGMENT_VALUE_COUNT
    ) {
      throw new ApiError(
        'snapshot_too_large',
        `A record or the envelope exceeds ${MAX_FRAGMENT_LENGTH} characters or ${MAX_FRAGMENT_VALUE_COUNT} JSON values.`,
      );
    }
  }
}
