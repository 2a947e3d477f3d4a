export interface Bubble {
  text: string;
  caption: string;
  isOutgoing?: boolean;
}

/** Shows bubbles oldest first and stays scrolled to the newest. */
export function BubbleList({label, bubbles}: {label: string; bubbles: Bubble[]}) {
  return (
    <div className="bubbles" role="log" aria-label={label} tabIndex={0}>
      <ol className="stack compact">
        {bubbles.map(({text, caption, isOutgoing}, index) => (
          <li key={index} className={isOutgoing ? 'bubble outgoing' : 'bubble'}>
            <p>{text}</p>
            <span className="caption">{caption}</span>
          </li>
        ))}
      </ol>
    </div>
  );
}
