export interface DialogButton<Choice extends string> {
  choice: Choice;
  label: string;
  style?: 'cancel' | 'destructive';
}

export interface Dialog<Choice extends string> {
  title: string;
  message?: string;
  /** Android shows at most three. */
  buttons: DialogButton<Choice>[];
}

export interface Dialogs {
  /** Resolves with the pressed button's `choice`, or null when dismissed. */
  showDialog<Choice extends string>(
    dialog: Dialog<Choice>,
  ): Promise<Choice | null>;
}
