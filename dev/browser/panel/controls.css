label,
legend {
  display: grid;
  gap: 3px;
  color: var(--muted);
  font-size: 12px;
}

fieldset {
  border: 0;
}

button,
select,
input {
  min-width: 0;
  height: 32px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 9px;
  background: var(--card);
  color: var(--ink);
  font:
    13px Roboto,
    sans-serif;
}

button {
  background: var(--inset);
  font-weight: 500;
  cursor: pointer;

  &:hover {
    border-color: var(--muted);
  }

  &.approved {
    border-color: var(--go);
    background: var(--go);
    color: #fff;
  }
}

.segments {
  display: flex;
  margin-top: 3px;
  padding: 2px;
  border-radius: 10px;
  background: var(--inset);

  label {
    position: relative;
    flex: auto;
    border-radius: 8px;
    font-weight: 500;
    line-height: 28px;
    text-align: center;
  }

  label:has(:checked) {
    background: var(--raised);
    box-shadow: 0 1px 3px rgb(17 27 36 / 20%);
    color: var(--ink);
  }

  input {
    position: absolute;
    width: 100%;
    height: 100%;
    border: 0;
    background: none;
    appearance: none;
    cursor: pointer;
  }
}

.switch {
  grid-template-columns: 1fr 40px;
  align-items: center;
  color: var(--ink);
  font-size: 13px;

  input {
    height: 24px;
    border: 0;
    border-radius: 12px;
    background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left /
      24px no-repeat #8494a2;
    appearance: none;
    cursor: pointer;
    transition: background 0.15s;
  }

  :checked {
    background-color: var(--go);
    background-position: right;
  }
}

li {
  padding: 6px 0;
  list-style: none;
  overflow-wrap: anywhere;

  & + & {
    border-top: 1px solid var(--line);
  }
}

.feed {
  max-height: 250px;
  overflow-y: auto;
}

.happenings {
  padding-top: 8px;
  border-top: 1px solid var(--line);

  .feed {
    max-height: 110px;
  }
}

.task {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;

  div {
    flex: 1 1 200px;
  }

  input {
    width: 110px;
  }
}

.badge {
  padding: 2px 8px;
  border-radius: 10px;
  background: light-dark(#fcebef, #351923);
  color: light-dark(#a6002a, #ff91a8);
  font-size: 11px;

  &.pending {
    background: light-dark(#fff7e6, #2a2112);
    color: light-dark(#704500, #ffd98a);
  }

  &.approved {
    background: light-dark(#e3f5e9, #122c1e);
    color: light-dark(#166534, #7edfa3);
  }
}
