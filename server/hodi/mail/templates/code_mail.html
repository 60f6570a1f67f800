<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px; font: 16px/1.5 sans-serif; color: #1f2937">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="font-size: 24px; font-weight: bold; color: #15803d">Hodi</p>
      <p>{{ greeting }}</p>
      <p>{{ introduction }}</p>
      <p style="padding: 16px; background: #f3f4f6; font: bold 24px monospace; text-align: center">
        {{ code }}
      </p>
      <p style="text-align: center">
        <a href="{{ link }}" style="font-weight: bold; color: #15803d">{{ open_app }}</a>
      </p>
      <p style="font-size: 14px; color: #4b5563">{{ expiry }}<br />{{ unexpected }}</p>
    </div>
  </body>
</html>
