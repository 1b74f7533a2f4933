export type MessagesRefusalCode = never;
