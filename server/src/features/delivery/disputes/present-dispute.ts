import type { Context } from '../../../base/context';
import type { Dispute } from '../../../base/tables/delivery';
import { linkTo } from '../../uploads/links';

export function presentDispute(ctx: Context, dispute: Dispute) {
  const link = (path: string) => linkTo(ctx, path);
  return {
    ...dispute,
    photos: dispute.photos.map(link),
    lab_report: dispute.lab_report ? link(dispute.lab_report) : null,
    reply_files: dispute.reply_files.map(link),
  };
}
