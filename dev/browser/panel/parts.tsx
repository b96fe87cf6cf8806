import {useId, type PropsWithChildren, type ReactNode} from 'react';

export function Card({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const group = useId();
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {(Object.keys(options) as Value[]).map(option => (
          <label key={option}>
            <input
              type="radio"
              name={group}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {options[option]}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

interface SwitchProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function Switch({label, on, onChange}: SwitchProps): ReactNode {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={on}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface FeedProps {
  entries: {title: string; body: string}[];
  whenEmpty?: string;
}

export function Feed({entries, whenEmpty}: FeedProps): ReactNode {
  if (entries.length === 0) {
    return <p>{whenEmpty}</p>;
  }
  return (
    <ul className="feed" tabIndex={0}>
      {entries.map(({title, body}, index) => (
        <li key={index}>
          <strong>{title}</strong>
          <p>{body}</p>
        </li>
      ))}
    </ul>
  );
}
