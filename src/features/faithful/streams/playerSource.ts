import type { WebSource } from '@/services/device/WebView';

export const PLAYER_ERROR_MESSAGE = 'player-error';

// YouTube refuses an embed without a Referer (error 153), and asks apps to send their own id.
const EMBED_BASE_URL = 'https://pl.rozeta.app';
const YOUTUBE_VIDEO =
  /^https?:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:watch\?(?:[^#]*&)?v=|live\/|embed\/))([\w-]{11})(?![\w-])/i;
const YOUTUBE_CHANNEL_PARAMETER = /[?&]channel=([\w-]+)/;
const FACEBOOK_VIDEO =
  /^https?:\/\/(?:www\.|m\.|web\.)?facebook\.com\/(?:[^/?#]+\/videos\/.|watch\/?(?:live\/?)?\?)/i;

/** A player error is not a page-load error, so the page forwards it as a message. */
function buildYouTubePage(embedUrl: string): string {
  return `<!doctype html>
<html lang="pl">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe { width: 100%; height: 100%; margin: 0; border: 0; display: block; background: black }</style>
<iframe id="player" title="YouTube" src="${embedUrl}" allow="autoplay; encrypted-media; fullscreen" allowfullscreen></iframe>
<script>
  function reportPlayerError() { ReactNativeWebView.postMessage('${PLAYER_ERROR_MESSAGE}') }
  function onYouTubeIframeAPIReady() { new YT.Player('player', { events: { onError: reportPlayerError } }) }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="reportPlayerError()"></script>
</html>`;
}

/** A YouTube or Facebook video gets its embedded player. Any other URL opens as a page. */
export function getPlayerSource(streamUrl: string): WebSource {
  const videoId = YOUTUBE_VIDEO.exec(streamUrl)?.[1];
  if (videoId) {
    // A channel's permanent embed has "live_stream" in place of a video id.
    const channelId = YOUTUBE_CHANNEL_PARAMETER.exec(streamUrl)?.[1];
    const parameters = `autoplay=1&playsinline=1&rel=0&enablejsapi=1${channelId ? `&channel=${channelId}` : ''}`;
    return {
      html: buildYouTubePage(`https://www.youtube.com/embed/${videoId}?${parameters}`),
      baseUrl: EMBED_BASE_URL,
    };
  }
  if (FACEBOOK_VIDEO.test(streamUrl))
    return {
      uri: `https://www.facebook.com/plugins/video.php?autoplay=true&href=${encodeURIComponent(streamUrl)}`,
    };
  return { uri: streamUrl };
}
