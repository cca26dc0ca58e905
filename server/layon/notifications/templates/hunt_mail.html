<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Layon</title>
  </head>
  <body style="margin: 0; padding: 24px 8px; background: #f3f4f1; color: #101512; font: 16px/22px sans-serif">
    <div style="max-width: 480px; margin: auto; padding: 24px; border-radius: 20px; background: #ffffff">
      <p style="margin: 0; color: #1f6b45; font-size: 18px; font-weight: bold">Layon</p>
      <p>{{ introduction }}</p>
      <h1 style="margin: 24px 0 8px; font-size: 22px; line-height: 26px">{{ title }}</h1>
      <p style="margin: 0">{{ day }}</p>
      <p style="margin: 0 0 24px">{{ start_time }} – {{ end_time }} ({{ time_zone }})</p>
      <p>{{ next_step }}</p>
      <p style="margin: 24px 0 0; color: #5c645f; font-size: 14px">{{ footer }}</p>
    </div>
  </body>
</html>
