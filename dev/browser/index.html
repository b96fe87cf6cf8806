<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chowk on this machine</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/page.css" />
    <link rel="stylesheet" href="./panel/controls.css" />
  </head>
  <body>
    <header>
      <h1>Chowk</h1>
      <p>
        Two phones on the Firebase emulators. No SMS is sent and no money moves.
      </p>
    </header>
    <main id="root"></main>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
