/** Shows the latest requests that a phone would hand to the system. */
const ActivitySection = ({controls}) => {
  const {history} = controls;
  const notification = controls.getNotification();
  const rows = {
    Notification: notification && `${notification.title}: ${notification.body}`,
    Clipboard: history.clipboard.at(-1),
    'Opened link': history.openedUrls.at(-1),
    'Opened settings': history.openedSettings.at(-1),
    'Opened document': history.openedDocuments.at(-1)?.title,
  };

  return (
    <section>
      <h2>Outside the app</h2>
      {Object.entries(rows).map(([label, value]) => (
        <label key={label}>
          {label}
          <output>{value ?? 'None'}</output>
        </label>
      ))}
      <div className="buttons">
        <button
          disabled={!notification}
          onClick={() => controls.pressNotification()}>
          Press the notification
        </button>
      </div>
    </section>
  );
};

export default ActivitySection;
