// Hermes has TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const CRC_HEADER = '6304';
const CRC_LENGTH = 4;
const HEADER_LENGTH = 4;

/** Returns the CRC-16/CCITT-FALSE of the UTF-8 bytes, in uppercase hexadecimal. */
export function calculateCrc(text: string): string {
  /* eslint-disable no-bitwise */
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  /* eslint-enable no-bitwise */
  return crc.toString(16).toUpperCase().padStart(CRC_LENGTH, '0');
}

export type Field = readonly [tag: string, value: string];

/** Writes each field as its tag, its length in characters and its value. */
export function encodeFields(fields: readonly Field[]): string {
  return fields
    .map(([tag, value]) => {
      const length = String(Array.from(value).length).padStart(2, '0');
      return tag + length + value;
    })
    .join('');
}

/** Returns the values by tag, or undefined for a malformed or repeated field. */
export function parseFields(text: string): Map<string, string> | undefined {
  const characters = Array.from(text);
  const fields = new Map<string, string>();
  while (characters.length > 0) {
    const header = characters.splice(0, HEADER_LENGTH).join('');
    const tag = header.slice(0, 2);
    const length = Number(header.slice(2));
    if (
      !/^\d{4}$/.test(header) ||
      fields.has(tag) ||
      length > characters.length
    ) {
      return undefined;
    }
    fields.set(tag, characters.splice(0, length).join(''));
  }
  return fields;
}

/** Writes an EMVCo merchant-presented payload: the fields, then their CRC. */
export function encodePayload(fields: readonly Field[]): string {
  const content = encodeFields(fields) + CRC_HEADER;
  return content + calculateCrc(content);
}

/** Returns the fields of an EMVCo payload, or undefined if `text` is not one. */
export function parsePayload(text: string): Map<string, string> | undefined {
  const fields = parseFields(text);
  const crc = calculateCrc(text.slice(0, -CRC_LENGTH));
  const isValid =
    fields?.get('00') === '01' &&
    fields.get('63') === crc &&
    text.endsWith(CRC_HEADER + crc);
  return isValid ? fields : undefined;
}
