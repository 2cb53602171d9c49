/** Loads the page again in a phone-sized iframe, so that modals and dimensions fit a phone. */
export function PhoneFrame() {
  return (
    <div style={styles.page}>
      <iframe title="Daystone" src={window.location.href} style={styles.phone} />
    </div>
  );
}

const styles = {
  page: { flex: 1, display: 'grid', placeItems: 'center', background: '#E7E2DB' },
  phone: {
    width: 390,
    height: 'min(844px, 100vh - 36px)',
    border: '8px solid #14100C',
    borderRadius: 48,
  },
};
