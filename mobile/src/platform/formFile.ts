/** React Native reads a form's file from its address, though the types know only of blobs. */
export async function jpegPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
