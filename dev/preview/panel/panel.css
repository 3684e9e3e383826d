:root {
  color-scheme: light dark;
  accent-color: #006ec2;
}

body {
  margin: 0;
  background: light-dark(#dde3ec, #141b24);
  color: light-dark(#1b2430, #ebebf0);
  font: 14px/20px Nunito-Regular;
}

.preview-page {
  display: flex;
  gap: 32px;
  justify-content: center;
  align-items: flex-start;
  padding: 20px 24px;
}

iframe {
  position: sticky;
  top: 20px;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 8px solid #05090e;
  border-radius: 44px;
}

aside {
  flex: 0 1 680px;
}

h1 {
  margin: 8px 0 0;
  font: 22px/32px Poppins-SemiBold;
}

h2 {
  margin: 0 0 4px;
  font: 15px/22px Poppins-SemiBold;
}

p,
output {
  margin: 0;
  color: light-dark(#4f5864, #a4aebb);
}

output {
  overflow-wrap: anywhere;
  text-align: right;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 12px;
  margin-top: 16px;
}

section {
  padding: 14px 16px;
  border-radius: 16px;
  background: light-dark(#fff, #0d1b2a);
}

label {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  align-items: center;
  min-height: 36px;
}

input {
  width: 18px;
  height: 18px;
  margin: 0;
}

select,
button {
  min-width: 0;
  padding: 5px 8px;
  border: 1px solid light-dark(#8591a0, #5c6f85);
  border-radius: 8px;
  background: light-dark(#fff, #0d1b2a);
  font: inherit;
}

.buttons {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}

.buttons button {
  flex: 1;
}
