import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1_000;

type InboxMessage = { to: string; subject: string; text: string };

export function Inbox() {
  const [messages, setMessages] = useState<InboxMessage[]>([]);

  useEffect(() => {
    const intervalId = setInterval(async () => {
      const response = await fetch('/dev/inbox');
      setMessages(await response.json());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <h2>Inbox</h2>
      <section className="inbox">
        {messages.length === 0 && <small>Sign-in codes and other mail appear here.</small>}
        {messages.map((message, index) => (
          <details key={messages.length - index}>
            <summary>
              {message.subject}
              <small>{message.to}</small>
            </summary>
            <p>{message.text}</p>
          </details>
        ))}
      </section>
    </>
  );
}
