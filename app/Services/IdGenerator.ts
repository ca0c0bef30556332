export interface IdGenerator {
  generateUuid(): string;
}
