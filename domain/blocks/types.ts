/** blocks/{blockerId}_{blockedId} */
export interface Block {
  blockerId: string;
  blockedId: string;
  createdAt: number;
}
