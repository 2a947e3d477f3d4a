export const PCMU_PAYLOAD_TYPE = 0;

const HEADER_LENGTH = 12;
const VERSION_BITS = 0x80;
const PADDING_BIT = 0x20;
const EXTENSION_BIT = 0x10;
const CSRC_COUNT_MASK = 0x0f;
const PAYLOAD_TYPE_MASK = 0x7f;

/** Builds the RTP packet (RFC 3550) at packetIndex of a stream of equally long PCMU payloads. */
export function buildPcmuPacket(payload: Uint8Array, packetIndex: number, ssrc: number): Buffer {
  const header = Buffer.alloc(HEADER_LENGTH);
  header.writeUInt8(VERSION_BITS, 0);
  header.writeUInt8(PCMU_PAYLOAD_TYPE, 1);
  header.writeUInt16BE(packetIndex % 2 ** 16, 2);
  header.writeUInt32BE((packetIndex * payload.length) % 2 ** 32, 4);
  header.writeUInt32BE(ssrc, 8);
  return Buffer.concat([header, payload]);
}

/* eslint-disable no-bitwise -- The RTP header consists of bit fields. */
/** Returns null for RTCP and for other payload types. */
export function readPcmuPayload(packet: Buffer): Buffer | null {
  const [flags = 0, typeByte = 0] = packet;
  const csrcEndIndex = HEADER_LENGTH + 4 * (flags & CSRC_COUNT_MASK);
  if ((typeByte & PAYLOAD_TYPE_MASK) !== PCMU_PAYLOAD_TYPE || packet.length < csrcEndIndex + 4) {
    return null;
  }
  const extensionLength = flags & EXTENSION_BIT ? 4 + 4 * packet.readUInt16BE(csrcEndIndex + 2) : 0;
  const paddingLength = flags & PADDING_BIT ? packet.readUInt8(packet.length - 1) : 0;
  return packet.subarray(csrcEndIndex + extensionLength, packet.length - paddingLength);
}
