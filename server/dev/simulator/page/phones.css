.phone {
  display: flex;
  flex-direction: column;
  height: var(--device-height);
  overflow: hidden;
  border: 6px solid var(--bezel);
  border-radius: 40px;
  background: var(--background);
  color: var(--foreground);
}

.phone.dark {
  color-scheme: dark;
  gap: 10px;
  padding: 28px 20px 24px;
  text-align: center;
}

.party h2 {
  overflow: hidden;
  font-size: 24px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#call-status {
  margin-top: 4px;
  color: var(--success-text);
  font-weight: 600;
}

#call-prompts {
  display: grid;
  flex: 1;
  align-content: start;
  justify-items: center;
  gap: 4px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

#call-prompts li {
  padding: 3px 12px;
  border-radius: 12px;
  background: var(--surface);
  font-size: 13px;
}

#keypad {
  display: grid;
  grid-template-columns: repeat(3, 60px);
  justify-content: center;
  gap: 8px 22px;
}

#keypad button {
  height: 60px;
  border-radius: 50%;
  background: var(--fill);
  font-size: 26px;
  font-weight: 300;
}

.call-options {
  display: grid;
  min-height: 32px;
  place-items: center;
  font-size: 13px;
}

.call-actions {
  display: flex;
  gap: 12px;
}

.call-action {
  flex: 1;
  height: 52px;
  border-radius: 26px;
  color: var(--on-primary);
  font-size: 17px;
  font-weight: 600;
}

.call-action.success {
  background: var(--success);
}

.call-action.danger {
  background: var(--danger);
}

.conversation-header {
  padding: 24px 16px 10px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  text-align: center;
}

.conversation-header label {
  color: var(--muted);
  font-size: 12px;
}

input[type="checkbox"] {
  accent-color: var(--primary);
  vertical-align: -2px;
}

#conversation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
  overflow-y: auto;
}

.message {
  display: grid;
  justify-items: start;
  gap: 4px;
  max-width: 80%;
}

.message.own {
  align-self: flex-end;
  justify-items: end;
}

.bubble {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 18px 18px 18px 4px;
  background: var(--surface);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.own .bubble {
  border-color: var(--primary);
  border-radius: 18px 18px 4px;
  background: var(--primary);
  color: var(--on-primary);
}

.message img {
  max-width: 100%;
  max-height: 160px;
  border-radius: 14px;
}

.message small {
  color: var(--muted);
  font-size: 12px;
}

.receipt-actions {
  display: flex;
  gap: 6px;
}

#composer {
  display: grid;
  gap: 6px;
  padding: 4px 12px 18px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.group-field {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 13px;
  font-weight: 600;
}

.group-field input {
  flex: 1;
  min-width: 0;
  height: 28px;
  border: 0;
  background: none;
  font-weight: 400;
}

.composer-row {
  display: flex;
  align-items: flex-end;
  gap: 8px;
}

#body {
  flex: 1;
  min-width: 0;
  max-height: 120px;
  padding: 9px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  field-sizing: content;
  resize: none;
}

.round {
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--fill);
  font-size: 20px;
}

.round.primary {
  background: var(--primary);
  color: var(--on-primary);
}
