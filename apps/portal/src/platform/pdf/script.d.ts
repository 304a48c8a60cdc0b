/** pdf-webview.web.ts and pdf.js as one script. metro.config.js builds it. */
declare const script: string;
export default script;
