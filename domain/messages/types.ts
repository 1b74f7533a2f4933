/** conversations/{id}. A match's conversation has the match's id. */
export interface Conversation {
  id: string;
  kind: 'direct' | 'match';
  matchId: string | null;
  memberIds: string[];
  updatedAt: number;
}
