import "./demo/frame/handset";
import "./demo/frame/remote";
import "./index.ts";
