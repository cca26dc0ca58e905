export interface IdGenerator {
  createId(): string;
}
