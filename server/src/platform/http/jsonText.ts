/** A reply that is JSON already, and holds only what the contract names. */
export class JsonText<Reply> {
  readonly text: string;
  /** Only for the type checker. */
  declare readonly reply: Reply;

  constructor(text: string) {
    this.text = text;
  }
}
