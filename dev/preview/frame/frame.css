@import '../fonts.css';

body {
  margin: 0;
  background: #dad4cd;
  color: #1d1f23;
  font: 14px/20px Inter-Regular;
}
#root {
  display: flex;
  height: 100vh;
}
aside {
  box-sizing: border-box;
  width: 280px;
  padding: 24px;
  overflow-y: auto;
  background: #faf8f5;
}
h1 {
  margin: 0;
  font: 32px/40px PlayfairDisplay-Medium;
}
h2 {
  margin: 24px 0 8px;
  font: 14px/20px Inter-SemiBold;
}
p {
  margin: 0;
  color: #6b655e;
}
img {
  width: 100%;
  margin-top: 8px;
  border-radius: 8px;
}
nav {
  display: grid;
  gap: 4px;
}
nav a,
button {
  padding: 10px 0;
  border: 0;
  border-radius: 12px;
  background: #eee6de;
  color: inherit;
  font: 13px/20px Inter-Medium;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
nav a {
  display: flex;
  justify-content: space-between;
  padding: 6px 12px;
}
nav small {
  font: 12px/20px Inter-Regular;
  opacity: 0.75;
}
nav a[aria-current='true'],
button {
  background: #1d1f23;
  color: white;
}
button {
  width: 100%;
  margin-top: 8px;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 32px;
}
input {
  width: 18px;
  height: 18px;
  accent-color: #a8502f;
}
select {
  width: 120px;
  padding: 4px;
  border: 1px solid #ddd4c9;
  border-radius: 8px;
  background: white;
  font: inherit;
}
main {
  position: relative;
  flex: 1;
  overflow: hidden;
}
.device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: hidden;
  border-radius: 36px;
  box-shadow: 0 0 0 10px #171514, 0 24px 60px #0005;
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.status-bar,
.home-indicator {
  position: absolute;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  top: 0;
  left: 36px;
  display: flex;
  align-items: center;
  color: white;
  font-family: Inter-SemiBold;
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
