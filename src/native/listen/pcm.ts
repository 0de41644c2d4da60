export const samplesOf = (pcm: Uint8Array) => new Int16Array(pcm.slice().buffer);
