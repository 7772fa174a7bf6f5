import type Ionicons from '@expo/vector-icons/Ionicons';
import { createStore } from 'zustand';

export type DialogContent<Outcome> = {
  icon: keyof typeof Ionicons.glyphMap;
  title: string;
  message: string;
  options: readonly { label: string; outcome: Outcome }[];
};

type OpenDialog = DialogContent<() => void>;

/** `ask` shows the stand-in dialog; any other value is returned without one. */
export type PresetOutcome<Outcome> = Outcome | 'ask';

export type SystemDialogs = ReturnType<typeof createSystemDialogs>;

/** The queue of stand-ins for system prompts and sheets, which `FakeDevice` renders. */
export function createSystemDialogs() {
  const store = createStore<{ queue: OpenDialog[] }>(() => ({ queue: [] }));

  function selectOutcome<Outcome>(
    preset: PresetOutcome<Outcome>,
    content: DialogContent<Outcome>,
  ): Promise<Outcome> {
    if (preset !== 'ask') {
      return Promise.resolve(preset);
    }
    return new Promise((resolve) => {
      const options = content.options.map(({ label, outcome }) => ({
        label,
        outcome: () => {
          store.setState(({ queue }) => ({ queue: queue.slice(1) }));
          resolve(outcome);
        },
      }));
      store.setState(({ queue }) => ({ queue: [...queue, { ...content, options }] }));
    });
  }

  return { store, selectOutcome };
}
