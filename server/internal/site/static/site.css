:root { color-scheme: light dark; --canvas: #f7f3e9; --surface: #fffdf8; --text: #0f172a; --secondary: #475569; --action: #2e6f59; --on-action: #fff; --outline: #7d9378; --error: #b91c1c; }
@media (prefers-color-scheme: dark) { :root { --canvas: #0a1714; --surface: #0f211d; --text: #f7f3e9; --secondary: #c7d1c8; --action: #8bc4ab; --on-action: #0f211d; --error: #fca5a5; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--canvas); color: var(--text); font: 18px/1.7 system-ui, sans-serif; }
header { display: grid; justify-items: center; gap: 4px; padding: 40px 16px 64px; background: linear-gradient(135deg, #2e6f59, #21463c); color: #eedb9c; }
header strong { color: #fff; font-size: 30px; }
main { width: min(640px, 100% - 32px); margin: -32px auto 0; padding: 8px 24px 24px; border-radius: 24px; background: var(--surface); }
h1 { font-size: 24px; }
h2 { margin-bottom: 0; color: var(--action); font-size: 18px; }
p { margin-top: 4px; color: var(--secondary); }
input { width: 100%; margin: 4px 0 12px; padding: 12px 16px; border: 1px solid var(--outline); border-radius: 12px; background: none; font: inherit; }
.button { display: block; width: 100%; margin: 12px 0; padding: 12px; border: 1px solid transparent; border-radius: 999px; background: var(--action); color: var(--on-action); font: inherit; font-weight: bold; text-align: center; text-decoration: none; }
.outlined { border-color: var(--outline); background: none; color: var(--action); }
.destructive { background: var(--error); }
.error { color: var(--error); }
footer { display: flex; flex-wrap: wrap; justify-content: center; padding: 16px; font-size: 14px; }
footer a { padding: 12px; color: var(--action); }
