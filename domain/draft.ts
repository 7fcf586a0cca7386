export interface UnsentDraft {
  id: string;
  goalId: string;
  at: number;
  text: string;
}
