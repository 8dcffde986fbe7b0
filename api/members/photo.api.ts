import { uploadFile } from '@/api/files/files.api';
import type { LocalFile } from '@/api/files/local-file';
import { callEndpoint } from '@/api/http';
import { type Member, memberEndpoints } from '@/contract/members';

/** Uploads `image` as the signed-in member's photo. `null` removes the photo. */
export async function setOwnPhoto(image: LocalFile | null): Promise<Member> {
  const photoId = image && (await uploadFile(image)).id;
  const { member } = await callEndpoint(memberEndpoints.setOwnPhoto, { body: { photoId } });
  return member;
}
