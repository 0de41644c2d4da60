#panel .sheet {
  box-sizing: border-box;
  height: 100%;
  padding: 20px;
  overflow-y: auto;
  background: var(--surface);
}
#panel h2,
#panel summary {
  margin: 0;
  font:
    12px/18px JetBrainsMono-Bold,
    monospace;
  letter-spacing: 1px;
  text-transform: uppercase;
}
#panel p,
#panel ul {
  margin: 8px 0;
  color: var(--soft);
  overflow-wrap: anywhere;
}
#panel ul {
  padding-left: 18px;
}
#panel details {
  border-top: 1px solid var(--border);
}
#panel summary {
  padding: 11px 0;
  color: var(--soft);
  cursor: pointer;
}
#panel .controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding-bottom: 14px;
}
#panel .controls > :not(button) {
  flex: 0 0 100%;
  min-width: 0;
  margin: 0;
}
#panel label,
#panel form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#panel button,
#panel select,
#panel input[type='text'] {
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  color: var(--text);
  background: var(--raised);
  font: inherit;
}
#panel input[type='text'] {
  flex: 1;
  min-width: 0;
}
#panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #9d65ff;
}
#panel button {
  cursor: pointer;
}
#panel button:hover {
  border-color: #bca7e8;
}
#panel button:disabled {
  opacity: 0.5;
  cursor: default;
}
#panel button.primary {
  width: 100%;
  min-height: 40px;
  background: var(--violet);
  font-family: PlusJakartaSans-SemiBold, sans-serif;
}

@media (min-width: 840px) {
  #panel {
    width: 360px;
  }
  #panel .sheet {
    border-radius: 20px;
  }
  #panel .handle {
    display: none;
  }
}

/* On a narrow window the panel hides behind a handle on the edge. */
@media (max-width: 839px) {
  #panel .sheet {
    position: fixed;
    inset: 0;
  }
  #panel .handle[aria-expanded='false'] + .sheet {
    display: none;
  }
  #panel .handle {
    position: fixed;
    z-index: 1;
    top: 45%;
    right: 0;
    width: 14px;
    height: 56px;
    padding: 0;
    border-radius: 8px 0 0 8px;
  }
}
