<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Limni preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: linear-gradient(160deg, #0b6ba8, #06283d);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #0b0f14;
        border-radius: 36px;
        background: #ffffff;
        box-shadow: 0 24px 60px rgb(0 0 0 / 40%);
      }
      @media (max-width: 480px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border: 0;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Limni" allow="geolocation; clipboard-write"></iframe>
    <script>
      function forwardAddress() {
        document.querySelector('iframe').src = `/app.html${location.search}${location.hash}`;
        history.replaceState(null, '', location.pathname + location.search);
      }
      window.addEventListener('hashchange', forwardAddress);
      forwardAddress();
    </script>
  </body>
</html>
