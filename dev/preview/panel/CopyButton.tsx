interface Props {
  value: string;
}

export function CopyButton({ value }: Props) {
  return (
    <button
      className="value"
      title="Copy"
      onClick={() => navigator.clipboard.writeText(value)}
    >
      {value}
    </button>
  );
}
