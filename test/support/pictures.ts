import sharp from 'sharp';
import { fileForm } from './client';

export const canvas = (width = 8, height = 8, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const pictureForm = async () => fileForm(await canvas().png().toBuffer());

export async function uploadAvatar(member) {
  const { url } = await member.call('POST /avatars', { body: await pictureForm() });
  return url;
}

export async function giveAvatar(member) {
  const avatarUrl = await uploadAvatar(member);
  await member.call('PATCH /me', { body: { avatarUrl } });
  return avatarUrl;
}
