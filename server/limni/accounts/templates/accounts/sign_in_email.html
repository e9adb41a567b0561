{#- Mail clients need table layout and inline styles. The message loads no remote content. -#}
{%- set serif = "font-family: Merriweather, Georgia, serif; font-weight: 700;" -%}
{%- set sans = "font-family: Roboto, Helvetica, Arial, sans-serif;" -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ texts.subject }}</title>
</head>
<body style="margin: 0; background: #f3f5f7;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#f3f5f7">
    <tr>
      <td align="center" style="padding: 24px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px;">
          <tr>
            <td bgcolor="#0b6ba8" style="{{ serif }} padding: 32px 24px 20px; border-radius: 16px 16px 0 0; color: #ffffff; font-size: 28px;">
              Limni
            </td>
          </tr>
          {%- for stripe_color in ["#3590cf", "#8fcdf0", "#e2f0fa"] %}
          <tr><td height="6" bgcolor="{{ stripe_color }}" style="font-size: 0; line-height: 0;">&nbsp;</td></tr>
          {%- endfor %}
          <tr>
            <td bgcolor="#ffffff" style="{{ sans }} padding: 24px; border-radius: 0 0 16px 16px; color: #4b5563; font-size: 14px; line-height: 20px;">
              <h1 style="{{ serif }} margin: 0 0 8px; color: #111827; font-size: 24px; line-height: 32px;">{{ texts.heading }}</h1>
              <p style="margin: 0 0 24px; font-size: 16px; line-height: 24px;">{{ texts.instruction }}</p>
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                <tr>
                  <td align="center" height="50" bgcolor="#0b6ba8" style="border-radius: 12px;">
                    <a href="{{ link }}" style="{{ sans }} display: block; padding: 15px 20px; color: #ffffff; font-size: 16px; font-weight: 700; text-decoration: none;">{{ texts.button }}</a>
                  </td>
                </tr>
              </table>
              <p style="margin: 12px 0 24px; text-align: center;">{{ texts.validity.format(minutes=lifetime_minutes) }}</p>
              <p style="margin: 0 0 12px; padding-top: 20px; border-top: 1px solid #e5e7eb;">{{ texts.paste }}</p>
              <p style="margin: 0; padding: 12px; border-radius: 12px; background: #f3f5f7; word-break: break-all;">
                <a href="{{ link }}" style="color: #0a5f96;">{{ link }}</a>
              </p>
            </td>
          </tr>
          <tr>
            <td align="center" style="{{ sans }} padding: 20px 24px 0; color: #4b5563; font-size: 13px; line-height: 18px;">
              {{ texts.unsolicited }}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
