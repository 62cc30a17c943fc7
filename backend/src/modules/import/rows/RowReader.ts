import type { ImportField, Problem, ProblemCode } from '@sampan/domain/import/schema';
import { MAX_NOTE_LENGTH } from '@sampan/domain/validation/fields';

import { toExcerpt, truncateText } from './cellText';

export interface LabelledText {
  header: string;
  text: string;
}

/** A non-empty cell of a mapped column. */
export interface Cell extends LabelledText {
  field: ImportField;
}

/** Holds the cells of one row, and collects its problems and the text that fits no field. */
export class RowReader {
  readonly problems: Problem[] = [];
  private readonly keptCells: LabelledText[] = [];

  constructor(
    private readonly line: number,
    private readonly cells: readonly Cell[],
    private readonly unmappedCells: readonly LabelledText[],
  ) {}

  getCells(field: ImportField): Cell[] {
    return this.cells.filter((cell) => cell.field === field);
  }

  /** The first cell of a field that has one value. Other cells that differ go to the notes. */
  takeCell(field: ImportField): Cell | undefined {
    const [firstCell, ...otherCells] = this.getCells(field);
    for (const cell of otherCells) {
      if (cell.text !== firstCell?.text) this.keepInNotes(cell);
    }
    return firstCell;
  }

  /** Rejects the cell with `code` when `parse` returns undefined. */
  parseCell<Value>(
    field: ImportField,
    parse: (text: string) => Value | undefined,
    code: ProblemCode,
  ): Value | undefined {
    const cell = this.takeCell(field);
    if (!cell) return undefined;
    const value = parse(cell.text);
    if (value === undefined) this.rejectCell(cell, code);
    return value;
  }

  keepInNotes(cell: LabelledText): void {
    this.keptCells.push(cell);
  }

  rejectCell(cell: Cell, code: ProblemCode): void {
    this.keepInNotes(cell);
    // A mobile column fills the customer's phone field.
    this.addProblem(cell.field === 'mobile' ? 'phone' : cell.field, code, cell.text);
  }

  /** Call last: reading the other fields adds to the notes. */
  buildNotes(): string | null {
    const labelledLines = [...this.keptCells, ...this.unmappedCells].map(({ header, text }) =>
      header ? `${toExcerpt(header)}: ${text}` : text,
    );
    const fullText = [...this.getCells('notes').map(({ text }) => text), ...labelledLines].join(
      '\n',
    );
    const notes = truncateText(fullText, MAX_NOTE_LENGTH);
    if (notes !== fullText)
      this.addProblem('notes', 'notesTruncated', fullText.slice(notes.length));
    return notes || null;
  }

  private addProblem(field: ImportField, code: ProblemCode, text: string): void {
    this.problems.push({ line: this.line, field, code, excerpt: toExcerpt(text) });
  }
}
