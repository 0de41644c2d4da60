import { useState, type ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details aria-label={title} onToggle={({ currentTarget }) => setIsOpen(currentTarget.open)}>
      <summary>{title}</summary>
      {isOpen && <div className="controls">{children}</div>}
    </details>
  );
}

export function Action({
  label,
  run,
  primary,
}: {
  label: string;
  run(): unknown;
  primary?: boolean;
}) {
  const [isRunning, setIsRunning] = useState(false);
  async function click() {
    setIsRunning(true);
    try {
      await run();
    } finally {
      setIsRunning(false);
    }
  }
  return (
    <button className={primary ? 'primary' : undefined} disabled={isRunning} onClick={click}>
      {label}
    </button>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

export function Choice<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: Record<Value, string> }) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(options).map(([option, words]) => (
          <option key={option} value={option}>
            {words}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A line of text and the button that sends it. */
export function Prompt({
  label,
  action,
  onSend,
}: {
  label: string;
  action: string;
  onSend(text: string): unknown;
}) {
  return (
    <form action={(form) => void onSend(String(form.get('text')))}>
      <input
        type="text"
        name="text"
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        required
      />
      <button>{action}</button>
    </form>
  );
}
