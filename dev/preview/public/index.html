<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kontor</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <template id="desktop">
      <iframe title="Kontor" allow="clipboard-write"></iframe>
    </template>
    <template id="phone">
      <div id="root"></div>
      <div class="status-bar" aria-hidden="true"></div>
      <div class="home-indicator" aria-hidden="true"></div>
      <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
    </template>
    <script>
      // In a wide window the page loads itself in a frame, so that the app has a phone's viewport.
      const layout = window.innerWidth > 520 ? 'desktop' : 'phone';
      document.body.className = layout;
      document.body.append(document.importNode(document.getElementById(layout).content, true));
      document.querySelector('iframe')?.setAttribute('src', location.href);
    </script>
  </body>
</html>
