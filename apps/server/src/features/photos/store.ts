import type { FastifyReply } from 'fastify'
import type { Buffer } from 'node:buffer'
import type { Db } from '../../db/database'
import { eq, inArray } from 'drizzle-orm'
import { NOT_FOUND, Refusal } from '../../http/refusal'
import { photos } from './tables'

/** Returns the key. Save that in the same transaction, so that no photo is left without an owner. */
export async function storePhoto(tx: Db, jpeg: Buffer): Promise<string> {
  const [stored] = await tx.insert(photos).values({ jpeg }).returning({ key: photos.key })
  return stored!.key
}

export async function deletePhotos(tx: Db, keys: string[]): Promise<void> {
  await tx.delete(photos).where(inArray(photos.key, keys))
}

/** The route has already decided that the caller may see it. */
export async function sendPhoto(db: Db, reply: FastifyReply, key: string | null | undefined): Promise<FastifyReply> {
  const [photo] = key ? await db.select().from(photos).where(eq(photos.key, key)) : []
  if (!photo)
    throw new Refusal(404, NOT_FOUND)
  return reply.type('image/jpeg').send(photo.jpeg)
}
