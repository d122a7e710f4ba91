const [COMMA, LEFT_BRACKET, LEFT_BRACE] = Buffer.from(',[{');

/**
 * Returns an upper bound on the number of values in `json` without parsing it: every value but the
 * root follows a comma, a bracket or a brace. Those characters count inside strings too.
 */
export function estimateJsonValueCount(json: Buffer): number {
  let valueCount = 1;
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === COMMA || byte === LEFT_BRACKET || byte === LEFT_BRACE) valueCount += 1;
  }
  return valueCount;
}
