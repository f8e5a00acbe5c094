import { Store } from '../../src/utils/Store';

const QUESTIONS = {
  overlay: 'Allow Glidecue to display over other apps?',
  notifications: 'Allow Glidecue to send you notifications?',
};

type PermissionName = keyof typeof QUESTIONS;

export interface SystemPrompt {
  question: string;
  submitAnswer: (isAllowed: boolean) => void;
}

/** Stands in for Android's permission prompts. Answers survive a reload. */
export class SystemPrompts extends Store<SystemPrompt | null> {
  constructor() {
    super(null);
  }

  getStoredAnswer(permission: PermissionName): boolean | null {
    const answer = localStorage.getItem(`permission:${permission}`);
    return answer === null ? null : answer === 'true';
  }

  showPrompt(permission: PermissionName): Promise<boolean> {
    return new Promise(resolve => {
      this.setState({
        question: QUESTIONS[permission],
        submitAnswer: isAllowed => {
          localStorage.setItem(`permission:${permission}`, String(isAllowed));
          this.setState(null);
          resolve(isAllowed);
        },
      });
    });
  }
}
