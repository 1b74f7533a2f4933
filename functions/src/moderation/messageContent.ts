import type {Content} from '../../../domain/moderation/types';

/** The fields of a message that a report needs. */
export interface ReportedMessage {
  id: string;
  senderId: string;
  text: string;
  createdAt: number;
}

export function toMessageContent({
  senderId,
  text,
  createdAt,
}: ReportedMessage): Content {
  return {authorId: senderId, text, media: null, createdAt};
}
