import sharp from 'sharp';
import { givenFile } from './documents.js';

const repeated = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const drop = (x, y) => `<path d="M${x} ${y}c-9 14-11 24 0 24s9-10 0-24z" fill="#4d9de0"/>`;

const pipe = (path, colour, width) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linejoin="round"/>`;

const SCENES = {
  tap: `
    <rect width="400" height="300" fill="#c5d5d8"/>
    ${repeated(35, (n) => `<rect x="${(n % 7) * 64 - (Math.floor(n / 7) % 2) * 32}" y="${Math.floor(n / 7) * 44}" width="61" height="41" rx="3" fill="#e6f0f0"/>`)}
    <rect y="215" width="400" height="85" fill="#b98d5f"/>
    <rect x="70" y="236" width="260" height="90" rx="18" fill="#8e9aa6"/>
    ${pipe('M245 226V105a38 38 0 0 0-76 0v18', '#6f7d8b', 17)}${pipe('M250 196l42-20', '#55616d', 10)}
    ${drop(169, 134)}${drop(169, 180)}<ellipse cx="169" cy="272" rx="44" ry="10" fill="#a9d3f5"/>`,
  cabinet: `
    <rect width="400" height="300" fill="#a97b50"/>
    <rect x="45" width="310" height="215" fill="#6b4c32"/><path d="M45 215h310l45 85H0z" fill="#dcc19a"/>
    <path d="M110 262c0-26 60-32 104-28s92 12 78 36-182 26-182-8z" fill="#9c7a4e"/>
    ${pipe('M160 0v110a32 32 0 0 0 64 0V74h131', '#e9edf0', 24)}${pipe('M143 52h34M207 100h34', '#b4bec7', 12)}
    ${drop(192, 162)}${drop(192, 206)}`,
  radiator: `
    <rect width="400" height="300" fill="#d9c7a8"/><rect x="110" y="-10" width="180" height="72" fill="#b9dcf2" stroke="#fff" stroke-width="9"/>
    <rect y="250" width="400" height="50" fill="#8a6240"/>
    ${pipe('M80 126h236M50 262v-50h266', '#9aa3ab', 12)}
    ${repeated(8, (n) => `<rect x="${78 + n * 31}" y="96" width="25" height="142" rx="12" fill="#f5f5f2"/>`)}
    <circle cx="50" cy="204" r="14" fill="#c8493c"/>`,
};

/** A drawn picture of a `tap`, a `cabinet` or a `radiator`, as a sharp pipeline that yields a JPEG. */
export function drawPhoto(scene = 'tap', { width = 1200, height = 900 } = {}) {
  const frame = `width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${SCENES[scene]}</svg>`)).jpeg();
}

/** Uploads such a picture as `person`, and returns its key. */
export const givenPhoto = async (world, person, leaseId, scene) =>
  givenFile(world, person, { leaseId, type: 'jpg', bytes: await drawPhoto(scene).toBuffer() });
