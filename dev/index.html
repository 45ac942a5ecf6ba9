<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Blocker Quests preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles/base.css" />
    <link rel="stylesheet" href="/styles/phone.css" />
    <link rel="stylesheet" href="/styles/system.css" />
    <link rel="stylesheet" href="/styles/panel.css" />
    <style>
      @font-face {
        font-family: Fraunces-SemiBold;
        font-weight: 100 900;
        src: url(/fonts/fraunces-semibold.ttf);
      }
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: url(/fonts/roboto-regular.ttf);
      }
      @font-face {
        font-family: Roboto;
        font-weight: 500;
        src: url(/fonts/roboto-medium.ttf);
      }
      @font-face {
        font-family: Roboto;
        font-weight: 700;
        src: url(/fonts/roboto-bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/fonts/icons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        font-family: Roboto;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p style="margin: auto">
        Building the preview. The first time takes about a minute.
      </p>
    </div>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
