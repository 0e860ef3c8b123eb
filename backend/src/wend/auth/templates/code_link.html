<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Sign in to Wend</title>
    <style>
      body {
        max-width: 26rem;
        margin: 4rem auto;
        padding: 0 1.5rem;
        font: 1.0625rem/1.5 system-ui;
      }
      button {
        width: 100%;
        min-height: 3.25rem;
        border: 0;
        border-radius: 0.875rem;
        background: CanvasText;
        color: Canvas;
        font: inherit;
        font-weight: 600;
      }
      button:active {
        opacity: 0.7;
      }
      strong {
        font-size: 2.5rem;
        letter-spacing: 0.15em;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <h1>Sign in to Wend</h1>
    {% if is_expired %}
    <p>This link has expired. Ask for a new code in the app.</p>
    {% elif code %}
    <p><strong>{{ code }}</strong></p>
    <p>Type this code in the app within {{ lifetime_minutes }} minutes.</p>
    {% else %}
    <p>Get a six-digit code to type in the app.</p>
    <form method="post"><button>Show my code</button></form>
    {% endif %}
  </body>
</html>
