import sharp from 'sharp';

export function picture(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export const JPEG = await picture().jpeg().toBuffer();

const AS_JPEG = { filename: 'photo.jpg', contentType: 'image/jpeg' };

export function sendPhoto(server, person, bytes = JPEG) {
  return server.api(person).post('/files').attach('file', bytes, AS_JPEG);
}

export function sendDocument(server, person, fields, bytes = JPEG) {
  return server.api(person).post('/documents').field(fields).attach('file', bytes, AS_JPEG);
}
