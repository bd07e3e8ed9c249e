import { Injectable } from '@nestjs/common';
import type { DocumentKind, VerificationStatus } from '@sekka/contract';
import type { Work } from '../database/database.js';
import { Images } from '../files/images.js';
import type { Document, Prisma } from '../generated/client.js';
import { TripWriter } from '../trips/trip-writer.js';

/** An approval stands whatever becomes of a renewal. */
function statusOf(
  before: VerificationStatus,
  kinds: DocumentKind[],
  documents: Document[],
): VerificationStatus {
  const has = (kind: DocumentKind, status: Document['status']): boolean =>
    documents.some((each) => each.kind === kind && each.status === status);
  const lacking = kinds.filter((kind) => !has(kind, 'approved'));
  if (before === 'verified' || lacking.length === 0) return 'verified';
  if (lacking.some((kind) => has(kind, 'rejected'))) return 'rejected';
  return lacking.some((kind) => has(kind, 'pending')) ? 'pending' : 'none';
}

/** One person's documents, and the statuses on their account that follow from them. */
@Injectable()
export class Dossiers {
  constructor(
    private readonly images: Images,
    private readonly trips: TripWriter,
  ) {}

  /** Makes changes to one person's documents take turns, and then brings the account in line. */
  async change<Result>(work: Work, userId: string, edit: () => Promise<Result>): Promise<Result> {
    const { tx } = work;
    await tx.$executeRaw`SELECT FROM users WHERE id = ${userId}::uuid FOR NO KEY UPDATE`;
    const result = await edit();

    const before = await tx.user.findUniqueOrThrow({ where: { id: userId } });
    const documents = await tx.document.findMany({ where: { userId } });
    const licence = documents.find((each) => each.kind === 'licence' && each.status === 'approved');
    const after = await tx.user.update({
      where: { id: userId },
      data: {
        idStatus: statusOf(before.idStatus, ['id_front', 'id_back'], documents),
        driverStatus: statusOf(before.driverStatus, ['licence'], documents),
        ...(licence && { licenceExpiresOn: licence.expiresOn, isDriver: true }),
      },
    });
    const isSame =
      after.idStatus === before.idStatus &&
      after.driverStatus === before.driverStatus &&
      after.licenceExpiresOn?.getTime() === before.licenceExpiresOn?.getTime();
    if (!isSame) await this.trips.driverChanged(work, userId);
    return result;
  }

  /** Removes documents that a newer one replaces, and their pictures with them. */
  async discard(work: Work, where: Prisma.DocumentWhereInput): Promise<void> {
    const replaced = await work.tx.document.findMany({ where });
    await work.tx.document.deleteMany({ where });
    await this.images.release(
      work,
      replaced.map(({ fileKey }) => fileKey),
    );
  }
}
